import { readFileSync } from 'node:fs';

import { expo as appConfig } from '../../app.json';
import withAsyncStorageSize from '../../plugins/withAsyncStorageSize';
import withIosSourceMap from '../../plugins/withIosSourceMap';
import withoutPushEntitlement from '../../plugins/withoutPushEntitlement';

const createBaseConfig = () => ({ name: appConfig.name, slug: appConfig.slug });
const readPackageFile = (path: string) => readFileSync(`node_modules/${path}`, 'utf8');

describe('withAsyncStorageSize', () => {
  const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

  it('replaces the database cap and keeps the other Gradle properties', async () => {
    const config = withAsyncStorageSize(createBaseConfig());
    const otherProperty = { type: 'property', key: 'hermesEnabled', value: 'true' };
    const { modResults } = await Reflect.get(config, 'mods').android.gradleProperties({
      ...config,
      modRequest: {},
      modResults: [{ type: 'property', key: PROPERTY_KEY, value: '6' }, otherProperty],
    });
    expect(modResults).toEqual([
      otherProperty,
      { type: 'property', key: PROPERTY_KEY, value: '256' },
    ]);
  });

  it('sets the property that the installed AsyncStorage reads', () => {
    expect(
      readPackageFile('@react-native-async-storage/async-storage/android/config.gradle'),
    ).toContain(`'${PROPERTY_KEY}'`);
  });
});

describe('withIosSourceMap', () => {
  it('sets a quoted source map path for the Release configuration', async () => {
    const config = withIosSourceMap(createBaseConfig());
    const addBuildProperty = jest.fn();
    await Reflect.get(config, 'mods').ios.xcodeproj({
      ...config,
      modRequest: {},
      modResults: { addBuildProperty },
    });
    expect(addBuildProperty.mock.calls).toEqual([
      ['SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release'],
    ]);
  });

  it('sets the variable that the installed React Native reads', () => {
    expect(readPackageFile('react-native/scripts/react-native-xcode.sh')).toContain(
      '"$SOURCEMAP_FILE"',
    );
  });
});

describe('withoutPushEntitlement', () => {
  it('removes the push entitlement and keeps the others', async () => {
    const config = withoutPushEntitlement(createBaseConfig());
    const { modResults } = await Reflect.get(config, 'mods').ios.entitlements({
      ...config,
      modRequest: {},
      modResults: { 'aps-environment': 'development', 'keychain-access-groups': [] },
    });
    expect(modResults).toEqual({ 'keychain-access-groups': [] });
  });

  it('is listed before expo-notifications, so that its mod runs later', () => {
    const pluginNames = appConfig.plugins.map((plugin) => [plugin].flat()[0]);
    expect(pluginNames.slice(0, pluginNames.indexOf('expo-notifications'))).toContain(
      './plugins/withoutPushEntitlement',
    );
  });
});

it('turns off the exclusion from iPhone backups that the installed AsyncStorage reads', () => {
  const plistKey = 'RCTAsyncStorageExcludeFromBackup';
  expect(appConfig.ios.infoPlist[plistKey]).toBe(false);
  expect(
    readPackageFile('@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm'),
  ).toContain(`objectForInfoDictionaryKey:@"${plistKey}"`);
});

it.each([
  'ios/DocumentPickerModule.swift',
  'android/src/main/java/expo/modules/documentpicker/DocumentPickerModule.kt',
])('copies picked files to the directory that Reset removes, in %s', (path) => {
  expect(readPackageFile(`expo-document-picker/${path}`)).toContain('"DocumentPicker"');
});
