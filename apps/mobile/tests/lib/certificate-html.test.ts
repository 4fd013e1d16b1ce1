import { buildCertificateHtml } from "@/app/certificate/_/certificate-html";
import { academy } from "@/locales/es/academy";

function buildHtml(holderName) {
  return buildCertificateHtml({
    ...academy.certificate.document,
    holderName,
    courseTitle: "Curso",
    score: "80 %",
    date: "8 ene 2027",
  });
}

test("markup in a name is escaped and accents are kept", () => {
  expect(buildHtml("<b>Íñigo</b> &amp; O'Neill")).toContain(
    ">&lt;b&gt;Íñigo&lt;/b&gt; &amp;amp; O'Neill</text>",
  );
});

test("a long name gets a smaller font", () => {
  const name = "A".repeat(50);

  expect(buildHtml(name)).toContain(`font-size="20">${name}`);
});
