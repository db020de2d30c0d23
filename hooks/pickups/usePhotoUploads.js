import { useState } from 'react';
import { uploadPhoto } from '../../services/api/photos';
import { useDevice } from '../useDevice';

/**
 * Uploads photos one request at a time, skipping those already sent. An entry of `uploadsById` is
 * `{ status: 'uploading' | 'uploaded' | 'failed', progress }`.
 */
export function usePhotoUploads() {
  const device = useDevice();
  const [uploadsById, setUploadsById] = useState({});

  function updateUpload(id, changes) {
    setUploadsById((uploads) => ({ ...uploads, [id]: { ...uploads[id], ...changes } }));
  }

  async function readPhotoBytes(fileName) {
    try {
      return await device.photos.readBytes(fileName);
    } catch (cause) {
      const error = new Error(`photo file ${fileName} could not be read`, { cause });
      throw Object.assign(error, { code: 'invalid_image' });
    }
  }

  async function uploadPhotos(photos) {
    for (const { id, fileName } of photos) {
      if (uploadsById[id]?.status === 'uploaded') continue;
      updateUpload(id, { status: 'uploading', progress: 0 });
      try {
        const bytes = await readPhotoBytes(fileName);
        await uploadPhoto(id, bytes, (progress) => updateUpload(id, { progress }));
      } catch (error) {
        updateUpload(id, { status: 'failed' });
        throw error;
      }
      updateUpload(id, { status: 'uploaded' });
    }
  }

  return { uploadsById, uploadPhotos, resetUploads: () => setUploadsById({}) };
}
