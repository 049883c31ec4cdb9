import { File, Paths } from 'expo-file-system';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { createLocalFile, deleteTemporaryFiles } from './temporaryFiles';

function writeCacheFile(path, content = '') {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

function createPhoto(content = '') {
  const { uri } = writeCacheFile('Camera/1.jpg', content);
  return createLocalFile({ uri, name: 'photo.jpg', type: 'image/jpeg' });
}

describe('createLocalFile', () => {
  it('reads the size from disk', () => {
    expect(createPhoto('12345').sizeBytes).toBe(5);
  });

  it("returns a formPart that React Native's FormData uploads as a file", () => {
    const photo = createPhoto();
    const formData = new NativeFormData();

    formData.append('file', photo.formPart);

    expect(formData.getParts()).toMatchObject([
      {
        uri: photo.uri,
        headers: {
          'content-disposition': 'form-data; name="file"; filename="photo.jpg"',
          'content-type': 'image/jpeg',
        },
      },
    ]);
  });

  it('deletes the file on remove', () => {
    const photo = createPhoto();

    photo.remove();

    expect(new File(photo.uri).exists).toBe(false);
  });

  it('ignores a second remove', () => {
    const photo = createPhoto();

    photo.remove();

    expect(photo.remove).not.toThrow();
  });
});

describe('deleteTemporaryFiles', () => {
  it.each(['Camera/1.jpg', 'DocumentPicker/1.csv', 'Exports/1/payments.csv'])('deletes %s', (path) => {
    const file = writeCacheFile(path);

    deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });

  it('keeps the rest of the cache', () => {
    const font = writeCacheFile('ExponentAsset-1.ttf');

    deleteTemporaryFiles();

    expect(font.exists).toBe(true);
  });
});
