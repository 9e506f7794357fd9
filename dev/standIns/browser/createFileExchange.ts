import { v4 as createUuid } from 'uuid';
import { getFileName } from '../MemoryFileStorage';
import type { Services } from '../../../src/services/Services';
import type { OutgoingFile } from '../../../src/services/ShareSheet';
import type { MemoryFileStorage } from '../MemoryFileStorage';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  children: (Node | string)[] = [],
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function chooseFiles(properties: Partial<HTMLInputElement>): Promise<File[]> {
  const input = createElement('input', { type: 'file', ...properties });
  return new Promise((resolve) => {
    input.onchange = () => resolve([...(input.files ?? [])]);
    input.oncancel = () => resolve([]);
    input.click();
  });
}

/** Resolves with the label of the button that closed the dialog. */
function showDialog(
  title: string,
  links: HTMLAnchorElement[],
  buttonLabels: string[],
): Promise<string> {
  const buttons = buttonLabels.map((label) =>
    createElement('button', { value: label }, [label]),
  );
  const dialog = createElement('dialog', { ariaLabel: title }, [
    createElement('h2', {}, [title]),
    ...links,
    createElement('form', { method: 'dialog' }, buttons),
  ]);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue);
    };
  });
}

/** Files enter through a file input and leave as downloads. */
export function createFileExchange(
  fileStorage: MemoryFileStorage,
): Pick<Services, 'documentPicker' | 'photoLibrary' | 'shareSheet'> {
  async function createLink(file: OutgoingFile): Promise<HTMLAnchorElement> {
    const type = file.mimeType;
    const blob = new Blob([await fileStorage.readFile(file.path)], { type });
    const download = getFileName(file.path);
    const href = URL.createObjectURL(blob);
    return createElement('a', { href, download, type }, [download]);
  }

  async function copyToCache(file: File): Promise<string> {
    const path = `${fileStorage.cacheDirectory}/${createUuid()}-${file.name}`;
    await fileStorage.writeFile(path, new Uint8Array(await file.arrayBuffer()));
    return path;
  }

  return {
    shareSheet: {
      async shareFiles(files) {
        const links = await Promise.all(files.map(createLink));
        const label = await showDialog('Share sheet', links, [
          'Done',
          'Cancel',
        ]);
        return label === 'Done' ? 'shared' : 'cancelled';
      },
    },
    documentPicker: {
      async pickDocument() {
        const [file] = await chooseFiles({});
        return file
          ? { path: await copyToCache(file), fileName: file.name }
          : null;
      },
      async saveDocuments(files) {
        const links = await Promise.all(files.map(createLink));
        const label = await showDialog('Files app', links, ['Cancel', 'Save']);
        if (label !== 'Save') {
          return 'cancelled';
        }
        links.forEach((link) => link.click());
        return 'saved';
      },
    },
    photoLibrary: {
      async pickMedia() {
        const accept = 'image/*,video/*';
        const files = await chooseFiles({ accept, multiple: true });
        return Promise.all(
          files.map(async (file) => ({
            path: await copyToCache(file),
            fileName: file.name,
            type: file.type.startsWith('video/') ? 'video' : 'photo',
            capturedAt: null,
          })),
        );
      },
      async saveMedia(path, type) {
        const mimeType = type === 'video' ? 'video/mp4' : 'image/jpeg';
        (await createLink({ path, mimeType })).click();
      },
    },
  };
}
