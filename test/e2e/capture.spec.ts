import sharp from 'sharp';
import { licenceBack, licenceText } from '../support/licence';
import { fillIn } from '../support/paperwork';
import { pdfText, pictureWidths } from '../support/pdf';
import { tabletFor } from '../support/tablet';
import { chooseFile, drawOnPad } from './support/evidence';
import { expect, test } from './support/fixtures';
import { goOffline, SIZES } from './support/pages';
import { printToPdf } from './support/printing';
import { bothSign, finishButton, press } from './support/wizard';

const ID_CARD_ASPECT_RATIO = 85.6 / 53.98;

async function openAfterArrival({ company, openAs }, step) {
  const job = await company.assignedJob();
  await tabletFor(company.crew, job).arrive().send();
  return { job, page: await openAs(company.crew, `pickup/${job.id}/${step}`) };
}

async function openReadyToSign({ company, openAs }, contextOptions = {}) {
  const job = await company.assignedJob();
  await fillIn(tabletFor(company.crew, job).arrive().showId().scan(), 'valuation', 'full').send();
  return openAs(company.crew, `pickup/${job.id}/signatures`, contextOptions);
}

/** Waits for the job's upload of `kind`, and returns the stored image's metadata. */
async function getUploadMetadata({ service }, job, kind) {
  const findUpload = async () =>
    (await service.get(`/jobs/${job.id}`)).media.find(
      (file) => file.kind === kind && file.uploaded,
    );
  await expect.poll(findUpload).toBeDefined();
  return sharp(await service.get(`/media/${(await findUpload()).id}`)).metadata();
}

test('a photo of an ID is cropped to the card’s frame', async ({ company, openAs }) => {
  const { job, page } = await openAfterArrival({ company, openAs }, 'id');

  await page.getByRole('button', { name: 'Photograph the front' }).click();
  await press(page, 'Take photo');

  const { width, height } = await getUploadMetadata(company, job, 'id_front');
  expect(width / height).toBeCloseTo(ID_CARD_ASPECT_RATIO, 1);
});

test('a licence barcode offers its name, and its other fields are not stored', async ({
  company,
  openAs,
}) => {
  const { job, page } = await openAfterArrival({ company, openAs }, 'id');
  const image = await licenceBack(licenceText('DAQV220-5551', 'DCSVASQUEZ', 'DACELENA'));

  const backSlot = page.getByRole('group', { name: 'Back of ID' });
  await chooseFile(page, backSlot.getByRole('button', { name: 'Choose a photo' }), image);
  await press(page, 'Use this name');

  const getJob = () => company.service.get(`/jobs/${job.id}`);
  await expect.poll(getJob).toMatchObject({ pickup: { idName: 'Elena Vasquez' } });
  expect(JSON.stringify(await getJob())).not.toContain('V220-5551');
});

test('a chosen photo is stored as an upright JPEG of 2,048 px with no location', async ({
  company,
  openAs,
}) => {
  const { job, page } = await openAfterArrival({ company, openAs }, 'photos');
  const rotatedPhoto = await sharp({
    create: { width: 3000, height: 1500, channels: 3, background: 'tan' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 55/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  await press(page, 'Photograph item 3, Sofa');
  await chooseFile(page, page.getByRole('button', { name: 'Choose a photo' }), rotatedPhoto);

  const metadata = await getUploadMetadata(company, job, 'photo');
  expect(metadata).toMatchObject({ format: 'jpeg', width: 1024, height: 2048 });
  expect(metadata.exif).toBeUndefined();
});

test('the pad refuses a dot, and keeps a signature when the device rotates', async ({
  company,
  openAs,
}) => {
  const page = await openReadyToSign({ company, openAs });
  await press(page, 'Hand to customer');
  await page.getByRole('checkbox', { name: /sign this document electronically/ }).click();
  const acceptButton = page.getByRole('button', { name: 'Accept and sign' });

  await page.getByRole('img', { name: 'Signature pad' }).click();
  await expect(page.getByText('That is too little for a signature.')).toBeVisible();
  await expect(acceptButton).toBeDisabled();

  await drawOnPad(page);
  await page.setViewportSize(SIZES.tablet);
  await acceptButton.click();
  await expect(page.getByRole('img', { name: 'Signature of Elena Vasquez' }).first()).toBeVisible();
});

test('a phone keeps the signature while the document is read full screen', async ({
  company,
  openAs,
}) => {
  const page = await openReadyToSign({ company, openAs });
  await page.setViewportSize(SIZES.phone);
  await press(page, 'Hand to customer');
  await page.getByRole('checkbox', { name: /sign this document electronically/ }).click();
  await drawOnPad(page);

  await press(page, 'Read full screen');
  await press(page, 'Back to signing');

  await press(page, 'Accept and sign');
  await expect(page.getByRole('img', { name: 'Signature of Elena Vasquez' }).first()).toBeVisible();
});

test('the signed bill of lading prints on the spot with no signal', async ({ company, openAs }) => {
  const page = await openReadyToSign({ company, openAs }, { serviceWorkers: 'allow' });
  await expect(page.getByRole('button', { name: 'Hand to customer' })).toBeEnabled();
  await goOffline(page);
  await bothSign(page);
  await finishButton(page).click();

  const pdf = await printToPdf(page);

  expect(await pdfText(pdf)).toMatch(
    /Bill of lading.*3 Sofa Living room.*signed text: [0-9a-f]{64}/,
  );
  expect(await pictureWidths(pdf)).toHaveLength(2);
});
