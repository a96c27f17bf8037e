import { discardDraft, rotateDraft } from '@/redux/thunks/drafts';
import { buildReceipt } from '@/test/fakes/builders';
import { addDraft, launchStore, relaunchStore, submitDraft } from '@/test/redux/support/launchStore';

test('only an unsaved image is a draft after a relaunch', async () => {
  const app = await launchStore({ receipts: [buildReceipt()] });
  app.imageStorage.files.set('images/.DS_Store', new Uint8Array(1));

  const draftId = await addDraft(app);

  expect((await relaunchStore(app)).getState().drafts).toEqual([draftId]);
});

test('the image of a lost record becomes a draft', async () => {
  const receipt = buildReceipt();
  const app = await launchStore({ receipts: [receipt] });

  app.keyValueStorage.values.clear();

  expect((await relaunchStore(app)).getState().drafts).toEqual([receipt.id]);
});

test('discarding removes the draft and its image', async () => {
  const app = await launchStore();

  await app.dispatch(discardDraft(await addDraft(app)));

  expect(app.getState().drafts).toEqual([]);
  expect(app.imageStorage.files.size).toBe(0);
});

test('rotating replaces the image of the draft', async () => {
  const app = await launchStore();
  const draftId = await addDraft(app);

  await app.dispatch(rotateDraft(draftId));

  expect(app.imageStorage.writes.at(-1)).toMatchObject({ path: `images/${draftId}.jpg`, rotationDegrees: 90 });
});

test.each([
  ['discard', discardDraft],
  ['rotation', rotateDraft],
])('a %s during a save does not change the image of the receipt', async (_description, changeDraft) => {
  const app = await launchStore();
  const draftId = await addDraft(app);
  const imageBytes = app.imageStorage.files.get(`images/${draftId}.jpg`);

  await Promise.all([submitDraft(app, draftId), app.dispatch(changeDraft(draftId))]);

  expect(app.imageStorage.files.get(`images/${draftId}.jpg`)).toBe(imageBytes);
});
