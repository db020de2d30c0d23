import { useMemo } from 'react';
import { getPhotoSource } from '../../services/api/photos';
import PhotoFrame from './PhotoFrame';

export default function UploadedPhoto({ photoId, ...frameProps }) {
  const source = useMemo(() => getPhotoSource(photoId), [photoId]);
  return <PhotoFrame source={source} {...frameProps} />;
}
