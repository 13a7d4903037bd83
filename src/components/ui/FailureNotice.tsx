import { Notice } from './Notice';

/** Why a form was not saved. Draws nothing while all is well. */
export const FailureNotice = ({ failure }: { failure: string | null }) =>
  failure ? <Notice tone="danger" message={failure} /> : null;
