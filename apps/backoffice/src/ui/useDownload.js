import { useMutation } from '@tanstack/react-query';
import { useToast } from './useToast';

/** `mutate({ fileName, fetchBlob })` saves a file that only the signed-in user may fetch. */
export function useDownload() {
  const toast = useToast();
  return useMutation({
    async mutationFn({ fileName, fetchBlob }) {
      const href = URL.createObjectURL(await fetchBlob());
      Object.assign(document.createElement('a'), { href, download: fileName }).click();
      URL.revokeObjectURL(href);
    },
    onError: (error) => toast.failed(error),
  });
}
