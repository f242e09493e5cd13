import { languages } from '@city-market/core/language';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchCameraAsync } from 'expo-image-picker';
import { FormikProvider } from 'formik';
import { object } from 'yup';
import { SubmitButton } from '@/components/ui/form/form';
import { useForm } from '@/components/ui/form/use-form';
import { FormPhotos } from '@/components/uploads/form-photos';
import { uploadMessages } from '@/i18n/messages/uploads';
import { translator } from '@/i18n/translator';
import { upload } from '@/services/api';
import { renderInApp } from './support/render';

jest.mock('@/services/api', () => ({
  upload: jest.fn(),
  request: jest.fn(),
  authHeaders: () => ({}),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
}));
jest.mock('react-native-compressor', () => ({
  Image: { compress: async () => 'file:///small.jpg' },
}));

function PhotoForm({ onSubmit }: { onSubmit: (values: object) => void }) {
  const form = useForm({ initialValues: { photos: [] }, schema: object(), onSubmit });
  return (
    <FormikProvider value={form}>
      <FormPhotos name="photos" />
      <SubmitButton label="Save" />
    </FormikProvider>
  );
}

it.each(languages)(
  'falls back to files when the camera is denied, and saves only once uploaded (%s)',
  async (language) => {
    const t = translator(uploadMessages, language);
    const path = '/api/photos/id.hash.webp';
    const asset = {
      uri: 'file:///IMG_1.HEIC',
      name: 'IMG_1.HEIC',
      mimeType: 'image/heic',
      lastModified: 0,
    };
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
    let finishUpload = () => {};
    jest
      .mocked(upload)
      .mockReturnValue(new Promise((resolve) => (finishUpload = () => resolve({ path }))));
    const save = jest.fn();
    await renderInApp(<PhotoForm onSubmit={save} />, { language });

    fireEvent.press(await screen.findByText(t('add_photo')));
    fireEvent.press(await screen.findByText(t('camera')));
    await screen.findByText(t('denied_camera'));
    expect(launchCameraAsync).not.toHaveBeenCalled();

    fireEvent.press(screen.getByText(t('files')));
    await screen.findByText(t('uploading'));
    fireEvent.press(screen.getByText('Save'));
    await screen.findByText(t('stillUploading'));
    expect(save).not.toHaveBeenCalled();
    expect(jest.mocked(upload).mock.lastCall?.[1].file).toMatchObject({
      uri: 'file:///small.jpg',
      type: 'image/jpeg',
    });

    await act(async () => finishUpload());
    fireEvent.press(screen.getByText('Save'));
    await waitFor(() => expect(save).toHaveBeenCalledWith({ photos: [path] }));
  },
);
