import {createAlternation} from '../patterns';

// Regex groups for social platforms and for the words that mean an account.
export const LATIN_PLATFORM = createAlternation(`
  instagram, insta, ig, snapchat, snap, sc, tiktok, tik tok, telegram, tele, twitter
  facebook, fb, messenger, discord, whatsapp, youtube, reddit, on x
  username, user name, my handle, gamertag
`);
export const ARABIC_PLATFORM = createAlternation(`
  إنستا، إنستغرام، إنستجرام، إنستقرام، إنستاغرام، إنستاجرام، إنسطا
  سناب، سناب شات، سنابشات، تيك توك، تيكتوك، تويتر، ديسكورد، يوتيوب
  تلغرام، تلجرام، تلقرام، تليغرام، تليجرام، تيليغرام، تيليجرام، تيليقرام، تلي
  فيس، فيسبوك، فيس بوك، فايسبوك، ماسنجر، واتس، واتساب
  يوزر، حسابي، أكونت، معرفي، قناتي، صفحتي، اسم المستخدم
`);
