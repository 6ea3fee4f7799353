import { readFileSync } from 'node:fs';

import withAsyncStorageSize from '../plugins/withAsyncStorageSize';

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

it('replaces the database cap and keeps the other Gradle properties', async () => {
  const config = withAsyncStorageSize({ name: 'Fulcrum', slug: 'fulcrum' });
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
  const gradlePath = 'node_modules/@react-native-async-storage/async-storage/android/config.gradle';
  expect(readFileSync(gradlePath, 'utf8')).toContain(`'${PROPERTY_KEY}'`);
});
