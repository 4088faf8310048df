import sharp, { type Metadata } from 'sharp';

/** A 4000×3000 JPEG as a phone held upright saves it: with EXIF orientation 6 and a GPS position. */
export function renderRotatedPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
}

export function readImageMetadata(image: Buffer): Promise<Metadata> {
  return sharp(image).metadata();
}
