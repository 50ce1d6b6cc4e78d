import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

/* Opens her own phone, text or mail app. Each rejects where the device has no such app. */

const dialable = (phone: string): string => phone.replace(/(x|ext).*$/i, '').replace(/[^\d+]/g, '');

export async function openCall(phone: string): Promise<void> {
  await openURL(`tel:${dialable(phone)}`);
}

export async function openText(phone: string, body = ''): Promise<void> {
  const separator = Platform.OS === 'ios' ? '&' : '?';
  await openURL(`sms:${dialable(phone)}${body && `${separator}body=${encodeURIComponent(body)}`}`);
}

export async function openMail(email: string, subject = '', body = ''): Promise<void> {
  const to = encodeURIComponent(email).replace('%40', '@');
  await openURL(`mailto:${to}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`);
}
