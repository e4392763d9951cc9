export const dialLinks = {
  // Diallers take a comma for a pause, after which they key the extension.
  call: (phone: string): string => `tel:${phone.replace(';ext=', ',')}`,
  sms: (phone: string): string => `sms:${phone.replace(/;.*/, '')}`,
  // An address may hold "?" and "&", which would otherwise add fields to the mail.
  email: (address: string): string =>
    `mailto:${address.split('@').map(encodeURIComponent).join('@')}`,
};
