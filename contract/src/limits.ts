const MEGABYTE = 1024 * 1024;

/** Text lengths are Unicode code points after trimming (see countCharacters). */
export const limits = {
  titleLength: 200,
  displayNameLength: 60,
  emailLength: 254,
  passwordMinLength: 8,
  passwordMaxLength: 128,
  articleBodyLength: 50_000,
  eventDescriptionLength: 10_000,
  storyMinLength: 50,
  storyMaxLength: 5_000,
  longTextLength: 2_000,
  searchQueryLength: 200,

  contactsPerPage: 50,
  fieldsPerForm: 50,
  optionsPerField: 50,
  eventCapacity: 1_000_000,
  decisionsPerRequest: 500,
  questionsPerQuiz: 100,
  minOptionsPerQuestion: 2,
  maxOptionsPerQuestion: 6,

  storiesPerDay: 10,
  storiesPerMember: 200,
  reportsPerHour: 30,
  reportsToHideStory: 3,

  codeDigits: 8,
  codeLifetimeMinutes: 10,
  codeAttempts: 5,
  codesPerHour: 5,
  wrongPasswords: 10,
  wrongPasswordWindowMinutes: 15,
  signInRequestsPerIp: 600,
  signInRequestWindowMinutes: 10,
  sessionDays: 90,

  jsonBodyBytes: MEGABYTE,
  defaultPageSize: 20,
  maxPageSize: 50,

  photoMegabytes: 20,
  photoBytes: 20 * MEGABYTE,
  photoMegapixels: 120,
  videoMegabytes: 200,
  videoBytes: 200 * MEGABYTE,
  itemsPerAlbum: 1_000,

  reminderHours: 24,
  scheduledReminders: 40,
} as const;
