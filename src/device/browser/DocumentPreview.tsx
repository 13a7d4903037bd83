import type { CSSProperties } from 'react';
import type { DocumentPreviewProps } from '../Device';

const PAPER: CSSProperties = { flex: 1, border: 0, colorScheme: 'light', background: 'white' };

export const DocumentPreview = ({ html, label }: DocumentPreviewProps) => (
  <iframe title={label} srcDoc={html} sandbox="allow-same-origin" style={PAPER} />
);
