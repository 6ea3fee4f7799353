import { formatJsonExport } from '@/domain/export/formatJsonExport';
import { buildPickedFile } from '@test/builders/buildPickedFile';
import { buildExamPlan, buildUserData } from '@test/builders/records';
import { openFailingStore } from '@test/helpers/openStore';

import { prepareImport } from './prepareImport';

const storedData = { examPlans: [buildExamPlan({ name: 'Edited after the export' })] };
const file = buildPickedFile(
  formatJsonExport(buildUserData({ examPlans: [buildExamPlan()] }), new Date(0)),
);

describe.each(['read', 'listKeys'] as const)('after a failed %s at start', (operation) => {
  it('refuses the file while the failure persists', async () => {
    const { store } = await openFailingStore(operation, storedData);
    expect(await prepareImport(store, file)).toEqual({
      ok: false,
      error: { code: 'storageUnreadable' },
    });
  });

  it('compares the file with the records that have become readable', async () => {
    const { storage, store } = await openFailingStore(operation, storedData);
    storage.failures[operation] = false;
    expect(await prepareImport(store, file)).toMatchObject({ ok: true, plan: { counts: [] } });
  });
});
