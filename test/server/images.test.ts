import { MAX_IMAGE_BYTES } from '@inlay/core/rules/images';
import sharp from 'sharp';
import { beforeEach, describe, expect, test } from 'vitest';
import { createImage, encodeBase64 } from '../support/images.ts';
import { buildRefusal, setUpTestServer } from '../support/test-server.ts';

const server = setUpTestServer();
const JPEG = await createImage().jpeg().toBuffer();
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
let clinic;
let worker;

beforeEach(async () => {
  clinic = await server.createClinic();
  worker = await server.createWorker();
  await server.createApplication(worker, await server.createPosting(clinic));
});

function uploadLicence(content) {
  const body = { legalName: '見本 花', licenceNumber: '123456', image: content.toString('base64') };
  return server.request(worker, 'PUT', '/me/verification', body);
}

async function uploadWorkerPhoto(content = JPEG) {
  const image = content.toString('base64');
  const { body } = await server.request(worker, 'PUT', '/me/photo', { image });
  return `/images/${body.id}`;
}

async function uploadClinicPhoto(width = 400) {
  const image = await encodeBase64(createImage({ width }).jpeg());
  return server.request(clinic, 'POST', '/me/clinic/photos', { image });
}

async function listClinicPhotoIds() {
  return (await server.request(worker, 'GET', `/clinics/${clinic.clinicId}`)).body.photoIds;
}

function downloadImage(account, url) {
  return server.app.inject({ url, headers: { authorization: `Bearer ${account.token}` } });
}

async function readMetadata(url) {
  return sharp((await downloadImage(worker, url)).rawPayload).metadata();
}

describe('an upload', () => {
  function createRotatedJpegWithGps() {
    return createImage({ width: 400, height: 300 })
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 40/1 52/1' } })
      .jpeg()
      .toBuffer();
  }

  test('with Orientation 6 is served upright', async () => {
    const url = await uploadWorkerPhoto(await createRotatedJpegWithGps());
    expect(await readMetadata(url)).toMatchObject({ width: 300, height: 400 });
  });

  test('is served without its metadata', async () => {
    const original = await createRotatedJpegWithGps();
    const metadata = await readMetadata(await uploadWorkerPhoto(original));
    expect(await sharp(original).metadata()).toHaveProperty('exif');
    expect(['exif', 'icc', 'iptc', 'xmp', 'orientation'].filter((key) => key in metadata)).toEqual(
      [],
    );
  });

  test.each(['jpeg', 'png', 'webp'])('in %s is served as JPEG', async (format) => {
    const url = await uploadWorkerPhoto(await createImage().toFormat(format).toBuffer());
    expect((await downloadImage(worker, url)).headers['content-type']).toBe('image/jpeg');
    expect((await readMetadata(url)).format).toBe('jpeg');
  });

  test('is scaled down with its proportions kept', async () => {
    const { body } = await uploadLicence(
      await createImage({ width: 4000, height: 3000 }).jpeg().toBuffer(),
    );
    expect(await readMetadata(body.licenceImagePath)).toMatchObject({ width: 2000, height: 1500 });
  });

  test('with transparency gets a white background', async () => {
    const url = await uploadWorkerPhoto(
      await createImage({ background: 'transparent' }).png().toBuffer(),
    );
    const { channels } = await sharp((await downloadImage(worker, url)).rawPayload).stats();
    expect(channels.map((channel) => channel.min)).toEqual([255, 255, 255]);
  });

  test.each([
    ['HEIC', HEIC_HEADER],
    ['text', Buffer.from('licence.jpg')],
    ['SVG', SVG],
    ['truncated JPEG', JPEG.subarray(0, JPEG.length - 200)],
  ])('of %s is refused and the earlier licence stays', async (_name, content) => {
    const { licenceImagePath } = (await uploadLicence(JPEG)).body;
    expect(await uploadLicence(content)).toMatchObject(buildRefusal(422, 'image_unreadable'));
    expect((await downloadImage(worker, licenceImagePath)).statusCode).toBe(200);
  });

  test.each([
    [MAX_IMAGE_BYTES, 200],
    [MAX_IMAGE_BYTES + 1, 413],
    [MAX_IMAGE_BYTES * 2, 413],
  ])('of %i bytes is answered with %i', async (byteCount, expected) => {
    expect((await uploadLicence(Buffer.concat([JPEG], byteCount))).status).toBe(expected);
  });

  test('that declares more than 50 megapixels is refused', async () => {
    const content = Buffer.from(JPEG);
    const frameHeaderIndex = content.indexOf('ffc0', 0, 'hex');
    content.writeUInt16BE(5001, frameHeaderIndex + 5);
    content.writeUInt16BE(10_000, frameHeaderIndex + 7);
    expect(await uploadLicence(content)).toMatchObject(buildRefusal(413, 'image_too_large'));
  });

  test('past 60 in an hour is refused', async () => {
    await Promise.all(Array.from({ length: 60 }, () => uploadLicence(SVG)));
    expect(await uploadLicence(JPEG)).toMatchObject(buildRefusal(429, 'rate_limited'));
  });
});

describe('a licence image', () => {
  test('cannot be read by another worker or by a clinic that the owner applied to', async () => {
    const { licenceImagePath } = (await uploadLicence(JPEG)).body;
    for (const reader of [clinic, await server.createWorker()])
      expect((await downloadImage(reader, licenceImagePath)).statusCode).toBe(404);
  });

  test('is deleted when it is replaced', async () => {
    await Promise.all([uploadLicence(JPEG), uploadLicence(JPEG)]);
    expect(await server.runSql('select id from images')).toEqual(
      await server.runSql('select licence_image_id as id from worker_profiles'),
    );
  });
});

describe("a worker's photo", () => {
  test('can be read by a clinic that the worker applied to', async () => {
    expect((await downloadImage(clinic, await uploadWorkerPhoto())).statusCode).toBe(200);
  });

  test('cannot be read by any other account', async () => {
    const url = await uploadWorkerPhoto();
    for (const reader of [await server.createClinic(), await server.createWorker()])
      expect((await downloadImage(reader, url)).statusCode).toBe(404);
  });

  test('can be removed', async () => {
    const url = await uploadWorkerPhoto();
    await server.request(worker, 'DELETE', '/me/photo');
    expect((await server.request(worker, 'GET', '/me')).body.profile.photoId).toBeNull();
    expect((await downloadImage(worker, url)).statusCode).toBe(404);
  });
});

describe("a clinic's photos", () => {
  test('can be read by any worker', async () => {
    const { body } = await uploadClinicPhoto();
    const response = await downloadImage(await server.createWorker(), `/images/${body.id}`);
    expect(response.statusCode).toBe(200);
  });

  test('are listed in the order of upload', async () => {
    const expected = [];
    for (const width of [101, 102, 103, 104])
      expected.push((await uploadClinicPhoto(width)).body.id);
    expect(await listClinicPhotoIds()).toEqual(expected);
  });

  test('stop at six when eight are sent at once', async () => {
    const responses = await Promise.all(
      Array.from({ length: 8 }, (_, index) => uploadClinicPhoto(100 + index)),
    );
    expect(responses.filter(({ status }) => status === 409)).toHaveLength(2);
    expect(await listClinicPhotoIds()).toHaveLength(6);
  });

  test('store a retried upload once', async () => {
    await Promise.all([uploadClinicPhoto(), uploadClinicPhoto()]);
    expect(await listClinicPhotoIds()).toHaveLength(1);
  });

  test('can be removed by the clinic', async () => {
    const { body } = await uploadClinicPhoto();
    await server.request(clinic, 'DELETE', `/me/clinic/photos/${body.id}`);
    expect(await listClinicPhotoIds()).toEqual([]);
  });

  test('cannot be removed by another clinic', async () => {
    const { body } = await uploadClinicPhoto();
    const otherClinic = await server.createClinic();
    const response = await server.request(otherClinic, 'DELETE', `/me/clinic/photos/${body.id}`);
    expect(response.status).toBe(404);
    expect(await listClinicPhotoIds()).toEqual([body.id]);
  });
});
