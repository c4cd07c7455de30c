import { MediaImage } from './MediaImage';

/** Shows the thumbnail, which a list has usually cached, until the display size loads. */
export function ProgressiveImage(imageProps) {
  return (
    <MediaImage size="display" fallback={<MediaImage size="thumbnail" {...imageProps} />} {...imageProps} />
  );
}
