import fc from 'fast-check';
import { expect, test } from 'vitest';
import { html } from '../../documents/html';

test('text stays text', () => {
  expect(String(html`<p>${`<b>O'Neil & "Sons"</b>`}</p>`)).toBe(
    '<p>&lt;b&gt;O&#39;Neil &amp; &quot;Sons&quot;&lt;/b&gt;</p>',
  );
});

test('no text can open a tag or close an attribute', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      expect(String(html`${text}`)).not.toMatch(/[<>"']/);
    }),
  );
});

test('nested templates and lists are escaped once', () => {
  const names = ['A & B', '王芳'].map((name) => html`<i>${name}</i>`);
  expect(String(html`<p>${names}</p>`)).toBe('<p><i>A &amp; B</i><i>王芳</i></p>');
});

test('absent values leave nothing, but zero prints', () => {
  expect(String(html`${false}${null}${undefined}${0}`)).toBe('0');
});
