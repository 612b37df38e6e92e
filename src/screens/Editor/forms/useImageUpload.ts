import {useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {RequestError} from '../../../services/api/RequestError';
import {findSizeError} from '../../../services/queue/uploadQueue';

export function useImageUpload(onUploaded: (url: string) => void) {
  const {
    api,
    platform: {mediaPicker},
  } = useServices();
  return useAction(async () => {
    const [file] = await mediaPicker.pickFiles('onePhoto');
    if (!file) {
      return;
    }
    const sizeError = findSizeError(file);
    if (sizeError) {
      throw new RequestError(sizeError);
    }
    const image = await api.uploadFile(
      'uploadImage',
      {},
      {form: await mediaPicker.createUploadBody(file)},
    );
    onUploaded(image.url);
  });
}
