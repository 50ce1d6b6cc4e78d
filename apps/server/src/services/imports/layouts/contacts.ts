import type { Layout } from './layout';

/** Between several values in one cell, as Google writes them. */
export const SEVERAL_VALUES = ' ::: ';

const google: Layout = {
  name: 'Google Contacts',
  marks: ['(e mail|phone) 1 value'],
  columns: {
    name: ['name', 'file as'],
    firstName: ['(first|given) name'],
    lastName: ['(last|family) name'],
    email: ['e mail \\d+ value'],
    phone: ['phone \\d+ value'],
    phoneLabel: ['phone \\d+ (type|label)'],
    address: ['address 1 formatted'],
    birthday: ['birthday'],
    tags: ['labels|group membership'],
    note: ['notes'],
    company: ['organization( 1)? name'],
    unused: [
      '.* (type|label)',
      'address 1 .*',
      'address \\d+ (?!formatted).*',
      '.*(yomi|phonetic).*',
      'name|file as',
      'photo',
    ],
  },
  several: ['email', 'phone', 'phoneLabel', 'unused'],
};

const outlook: Layout = {
  name: 'Outlook',
  marks: ['first name', 'e mail 2 address|e mail display name|business fax|home fax'],
  columns: {
    firstName: ['first name'],
    lastName: ['last name'],
    email: ['e mail( \\d)? address'],
    phone: ['mobile phone', 'primary phone', 'home phone( 2)?', '(business|company main|other|car) phone( 2)?'],
    address: ['home street( \\d)?', 'home city', 'home state', 'home postal code', 'home country( region)?'],
    birthday: ['birthday'],
    tags: ['categories'],
    note: ['notes'],
    company: ['company'],
    unused: ['e mail( \\d)? (type|display name)', 'gender|initials|priority|private|sensitivity'],
  },
  several: ['email', 'phone', 'address', 'unused'],
};

const WHO = '(customer|client|contact|guest|hostess|host)';
const NUMBER = '( (no|num|number))?( \\d)?';

const ownSheet: Layout = {
  name: null,
  marks: [],
  columns: {
    name: [`((full|display|${WHO}) )?name`, WHO],
    firstName: ['(first|given)( name)?|f name'],
    lastName: ['(last|family)( name)?|surname|l name'],
    email: [
      `((${WHO}|primary|home|work|personal) )?e mail( address)?( \\d)?`,
      '(secondary|other|alternate) e mails?|mail',
    ],
    phone: [
      `(mobile|cell)( phone)?${NUMBER}|phone (mobile|cell)`,
      `((${WHO}|primary) )?(phone|telephone|tel|ph)${NUMBER}|contact (no|number)`,
      `(home|work|business|default address|other|alternate) phones?${NUMBER}`,
    ],
    address: [
      '((street|mailing|shipping|home|default address) )?address( line)?( [12])?|street',
      '(default address )?(city|town)',
      '(default address )?(state|province|province code|state province|province state|st)',
      '(default address )?(zip|zip code|postal code|post code|zip postal( code)?|postal( code)? zip( code)?)',
    ],
    birthday: ['birthday|b day|birth date|date of birth|dob'],
    tags: ['tags?|labels|groups?'],
    note: ['notes?|comments?|memo'],
    status: ['status', `${WHO} (status|type)`],
    company: ['company( name)?|organization|business'],
    id: ['contact id'],
    checkCode: ['check code'],
  },
  several: ['email', 'phone', 'address'],
};

const ourExport: Layout = {
  ...ownSheet,
  name: 'Direct Sales Manager',
  marks: ['host credit', 'added|contact id'],
  columns: { ...ownSheet.columns, credit: ['host credit'], halfPriceItems: ['half price items'], unused: ['added'] },
  several: ['email', 'phone', 'address', 'unused'],
  isOurs: true,
};

export const CONTACT_LAYOUTS: Layout[] = [google, outlook, ourExport, ownSheet];
