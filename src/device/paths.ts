/** What the path of every file under a folder starts with. */
export const folderPrefix = (folder: string): string =>
  folder === '' || folder.endsWith('/') ? folder : `${folder}/`;
