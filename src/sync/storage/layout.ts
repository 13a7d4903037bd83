/** Raise it, and move the old folder's contents over at launch, whenever a stored shape changes. */
const FORMAT = 'v1';

export const folderOf = (userId: string): string => `${FORMAT}/${userId}`;

/** Where a file that cannot be read goes when its name is needed, for someone to recover by hand. */
export const unreadableFolder = (userFolder: string): string => `${userFolder}/unreadable`;
