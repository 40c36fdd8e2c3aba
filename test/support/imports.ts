import ExcelJS from 'exceljs';

/** Posts a file to `/imports/<path>`, and gives the reply whatever its status. */
export function sendFile(user, path, content, options = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(options))
    form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  form.append('file', new Blob([Array.isArray(content) ? content.join('\n') : content]), 'a.csv');
  return user.send('POST', `/imports/${path}`, form);
}

/** An XLSX file with these rows, by sheet name. */
export async function workbookOf(sheets, adjust?) {
  const book = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(sheets)) book.addWorksheet(name).addRows(rows);
  adjust?.(book);
  return Buffer.from(await book.xlsx.writeBuffer());
}
