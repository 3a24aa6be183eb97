import { html } from '../html';

test('a value stays text', () => {
  const note = '<b>37.5</b> & "=1+1"';
  expect(String(html`<p>${note}</p>`)).toBe(
    '<p>&lt;b&gt;37.5&lt;/b&gt; &amp; &quot;=1+1&quot;</p>',
  );
});

test('nested templates and arrays are markup', () => {
  const items = ['a', '<'].map((item) => html`<i>${item}</i>`);
  expect(String(html`<p>${items}</p>`)).toBe('<p><i>a</i><i>&lt;</i></p>');
});

test('null and false give nothing, and 0 gives 0', () => {
  expect(String(html`${null}${false}${0}`)).toBe('0');
});
