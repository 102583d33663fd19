import { html } from "./html";

test("interpolated text is escaped", () => {
  expect(html`<p>${"<b>Al</b> & Co"}</p>`.markup).toBe("<p>&lt;b&gt;Al&lt;/b&gt; &amp; Co</p>");
});

test("interpolated text cannot close an attribute", () => {
  expect(html`<p title="${'" id="x'}"></p>`.markup).toBe('<p title="&quot; id=&quot;x"></p>');
});

test("nested templates and lists are escaped once", () => {
  const items = ["a&b", "c"].map((text) => html`<i>${text}</i>`);
  expect(html`<p>${items}</p>`.markup).toBe("<p><i>a&amp;b</i><i>c</i></p>");
});

test("null and false render nothing, and zero renders", () => {
  expect(html`<p>${null}${false}${0}</p>`.markup).toBe("<p>0</p>");
});
