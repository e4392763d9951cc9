/**
 * Every reason for which an input or a request is refused, with its HTTP status and the sentence
 * that the API gives. Schemas carry the code as their message; the app words it for its reader.
 */
export const problems = {
  invalid: [400, 'This value is not valid.'],
  required: [400, 'This is required.'],
  tooLong: [400, 'This is too long.'],
  tooMany: [400, 'There are too many of these.'],
  unreadableText: [400, 'This text holds a character that cannot be stored.'],
  badDate: [400, 'This is not a calendar date.'],
  badTime: [400, 'This is not a time of day.'],
  badZone: [400, 'This is not a known time zone.'],
  badEmail: [400, 'This is not an email address.'],
  badPhone: [400, 'This is not an international phone number.'],
  halfCoordinates: [400, 'Give latitude, longitude and precision together, or none of them.'],
  endWithoutStart: [400, 'An end time needs a start time.'],
  checkOutBeforeCheckIn: [400, 'Check-out must come after check-in.'],
  timeDoesNotExist: [400, 'The clocks go forward that night, so this time does not exist.'],
  unknownReference: [400, 'This names something that is not in the tour.'],
  twoRooms: [400, 'A person can have only one room in a stay.'],
  wrongCode: [400, 'This code is wrong or has expired.'],
  fileMissing: [400, 'The file has not been uploaded.'],
  unknownPushService: [400, 'This is not a push token of a known service.'],
  noRecipients: [400, 'Nobody would get this.'],
  signedOut: [401, 'Sign in first.'],
  linkExpired: [403, 'This link has expired. Ask for a new one.'],
  notAllowed: [403, 'Not allowed'],
  notFound: [404, 'Not found'],
  codeNotFound: [404, 'Code not found'],
  linkNotFound: [404, 'This link has been used, has expired or was withdrawn.'],
  conflict: [409, 'Someone else changed this first.'],
  keyReused: [409, 'This Idempotency-Key was already used for another request.'],
  lastAdmin: [409, 'A tour needs an admin who has joined. Make someone else admin first.'],
  notSoleMember: [409, 'A tour can be deleted only by its sole member.'],
  alreadyInTour: [409, 'This account is already in the tour.'],
  alreadyJoined: [409, 'This person has already joined.'],
  notJoined: [409, 'This person has not joined.'],
  addressTaken: [409, 'Another account signs in with this address.'],
  notConfirmed: [409, 'The signed-in device has not confirmed this code yet.'],
  requestsClosed: [409, 'Requests for this date are closed.'],
  alreadyDecided: [409, 'This request is no longer pending.'],
  tooLarge: [413, 'This is larger than the server accepts.'],
  tooManyTries: [429, 'Too many tries. Wait a while and try again.'],
  serverFault: [500, 'The server failed. Try again.'],
  mailFailed: [502, 'The mail could not be sent. Try again.'],
  searchFailed: [502, 'The online search did not answer.'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ProblemCode = keyof typeof problems;

export function isProblemCode(text: string): text is ProblemCode {
  return Object.hasOwn(problems, text);
}
