import stored from '../../../../../fixtures/release-2/openRound.json';
import { aDriverReadyToDrive, tripsOnServer } from '../../../test/backend';
import { aPhoneSignedInAs } from '../../../test/TestPhone';

test('a round that was open when the app was updated becomes a trip', async () => {
  const driver = await aDriverReadyToDrive();
  const phone = await aPhoneSignedInAs(driver);
  const { db } = phone;
  phone.clock.now = () => Date.parse('2027-01-05T12:00:00Z');
  await db.write(() => [
    db.bookmarks.prepareSave([stored.bookmark]),
    db.chunks.prepareSave(stored.chunks),
  ]);

  await phone.settle();

  expect(await tripsOnServer(driver)).toMatchObject([
    { status: 'scored', distanceKm: expect.closeTo(3.5, 1) },
  ]);
});
