import { Refusal } from '@shelfround/domain';

const MAX_FILE_BYTES = 10_000;
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d](?:[a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(:\d{1,5})?((?:\/[\w.~%-]+)*)\/*$/i;

/** An address as people type it, in one spelling. With no scheme it is HTTPS. Null if it is not an address. */
export function normaliseAddress(typed: string): string | null {
  const [, scheme = 'https', host, port = '', path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (!host || Number(port.slice(1)) > 65_535) return null;
  return `${scheme}://${host}${port}`.toLowerCase() + path;
}

/** A release's system blocks plain HTTP with no word of why, which would look like having no signal. */
export function requireHttps(address: string): void {
  if (!address.startsWith('https://'))
    throw new Refusal(
      'https_required',
      'Shelfround needs a secure address, starting with https://. Ask your administrator for it.',
    );
}

/** A settings file holds one address: as `{"serverUrl": "…"}`, as `key=…`, or alone. */
export async function readSettingsFile(file: Blob): Promise<string> {
  if (file.size > MAX_FILE_BYTES)
    throw new Refusal('settings_too_large', 'This is too large to be a settings file.');
  const text = (await file.text()).replaceAll('\\/', '/');
  if (text.includes('\0'))
    throw new Refusal(
      'settings_encoding',
      'This is not a settings file. Save it as plain text in UTF-8.',
    );
  const found = new Set(text.match(/https?:\/\/[^\s"'“”‘’<>,;]+/gi)?.map(normaliseAddress));
  const [address] = found;
  if (found.size > 1)
    throw new Refusal(
      'several_addresses',
      'This file holds more than one address. Type the right one.',
    );
  if (!address)
    throw new Refusal(
      'no_address',
      'This is not a settings file: it holds no address starting with https://.',
    );
  return address;
}
