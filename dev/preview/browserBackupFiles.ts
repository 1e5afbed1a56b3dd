import type {BackupFileService} from '../../src/services/BackupFileService';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
    });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

const objectUrls: string[] = [];

/** Exports as a download and imports through a file input. */
export const browserBackupFiles: BackupFileService = {
  shareFile: async (fileName, content) => {
    const href = URL.createObjectURL(
      new Blob([content], {type: 'application/json'}),
    );
    objectUrls.push(href);
    Object.assign(document.createElement('a'), {
      href,
      download: fileName,
    }).click();
    return 'shared';
  },

  pickFile: async maxByteCount => {
    const file = await chooseFile();
    if (!file) {
      return {status: 'cancelled'};
    }
    return file.size > maxByteCount
      ? {status: 'too_large'}
      : {status: 'picked', content: await file.text()};
  },

  deleteCachedFiles: async () =>
    objectUrls.splice(0).forEach(url => URL.revokeObjectURL(url)),
};
