/** Returns a valid PDF with one page for each of `pageTexts`. */
function createPdf(pageTexts) {
  const getPageId = (index) => 4 + 2 * index;
  const pageReferences = pageTexts.map((_, index) => `${getPageId(index)} 0 R`).join(' ');
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pageTexts.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...pageTexts.flatMap((text, index) => {
      const content = `BT /F1 24 Tf 60 760 Td (${text}) Tj ET`;
      return [
        '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] ' +
          `/Resources << /Font << /F1 3 0 R >> >> /Contents ${getPageId(index) + 1} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ];
    }),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}`;
  return `${body}${crossReferences}${trailer}\n%%EOF\n`;
}

/** Uploads a statement for the lease of `driver` through the feed, and returns the PDF's text. */
async function uploadStatement(driver, options = {}) {
  const { start = '2026-12-01', end = '2026-12-31', pageTexts = ['Benefit statement'] } = options;
  const pdf = createPdf(pageTexts);
  const form = new FormData();
  form.append('lease_ref', driver.leaseRow.lease_ref);
  form.append('period_start', start);
  form.append('period_end', end);
  form.append('file', new File([pdf], 'statement.pdf', { type: 'application/pdf' }));
  await driver.feed.post('/feed/statements', form);
  return pdf;
}

module.exports = { uploadStatement };
