import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { ApiError } from '@tto/client/api';
import { isProblemCode } from '@tto/model/problems';
import { i18n } from './setup';

const sentences: Record<ApiError['code'], MessageDescriptor> = {
  offline: msg`You're offline. Try again when you have a signal.`,
  slow: msg`The server is taking too long. Try again.`,
  interrupted: msg`The transfer broke off. Try again.`,
  fileMissing: msg`Choose a file first.`,
  unknownPushService: msg`This browser’s push service is not one that the server knows.`,
  noRecipients: msg`Nobody but you would get this. Choose someone.`,
  linkExpired: msg`The transfer took too long to start. Try again.`,
  invalid: msg`Check this value.`,
  required: msg`Fill this in.`,
  tooLong: msg`This is too long. Shorten it.`,
  tooMany: msg`That is more than one save can take.`,
  unreadableText: msg`This has a character that cannot be stored. Type it again.`,
  badDate: msg`Type a date such as 15 Oct, or pick one.`,
  badTime: msg`Type a time such as 1630 or 4.30pm.`,
  badZone: msg`Choose a time zone.`,
  badEmail: msg`Type an address such as name@example.org.`,
  badPhone: msg`This is not a whole number for that country. Check both.`,
  halfCoordinates: msg`Paste both latitude and longitude.`,
  endWithoutStart: msg`Give a start time, or clear the end.`,
  checkOutBeforeCheckIn: msg`Check-out must come after check-in.`,
  timeDoesNotExist: msg`This time does not exist: the clocks go forward that night.`,
  unknownReference: msg`Something that you chose has just been deleted. Choose again.`,
  twoRooms: msg`Someone is in two rooms. Take them out of one.`,
  wrongCode: msg`That code is wrong or has expired. Try again, or ask for a new one.`,
  signedOut: msg`You have been signed out. Sign in again.`,
  notAllowed: msg`Not allowed`,
  notFound: msg`This has been deleted, or is no longer shared with you.`,
  codeNotFound: msg`Code not found`,
  linkNotFound: msg`This link has been used, has expired or was withdrawn. Ask for a new one.`,
  conflict: msg`Someone else has just changed this. Look at it again, then retry.`,
  keyReused: msg`That did not go through. Try again.`,
  lastAdmin: msg`A tour needs an admin who has joined. Make someone else admin first.`,
  notSoleMember: msg`Others have joined this tour. Remove them first, or leave it to them.`,
  alreadyInTour: msg`You are in this tour already, so the link is still good for the person it is for.`,
  alreadyJoined: msg`This person has joined, and now keeps these details themselves.`,
  notJoined: msg`This person has not joined yet.`,
  addressTaken: msg`Another account signs in with this address.`,
  notConfirmed: msg`Waiting for your other device.`,
  requestsClosed: msg`This date has passed or is cancelled, so requests are closed.`,
  alreadyDecided: msg`This request has just been answered or cancelled.`,
  tooLarge: msg`This is larger than the server accepts.`,
  tooManyTries: msg`Too many tries. Wait a while, then try again.`,
  serverFault: msg`Something went wrong. Try again.`,
  mailFailed: msg`The mail could not be sent. Check the address and try again.`,
  searchFailed: msg`The online search did not answer. Type the address instead.`,
};

/** Words a failed call, or the code that a schema gave. */
export function problemText(problem: unknown): string {
  if (problem instanceof ApiError) return i18n._(sentences[problem.code]);
  if (typeof problem !== 'string') return i18n._(sentences.serverFault);
  return i18n._(sentences[isProblemCode(problem) ? problem : 'invalid']);
}
