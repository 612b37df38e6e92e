export const en = {
  gallery: {
    title: 'Gallery',
    photos_one: '{{count}} photo',
    photos_other: '{{count}} photos',
    videos_one: '{{count}} video',
    videos_other: '{{count}} videos',
    itemLabels: {
      photo: 'Photo {{number}}',
      video: 'Video {{number}}',
    },
    viewEvent: 'View event',
    play: 'Play',
    empty: 'No albums yet',
    emptyMessage: 'Photos and videos from our events will appear here.',
    emptyAlbum: 'This album is empty',
    needsConnection: {
      photo: 'The full photo needs a connection.',
      video: 'This video needs a connection.',
    },
  },
};

export const ar = {
  gallery: {
    title: 'المعرض',
    photos_zero: 'لا صور',
    photos_one: 'صورة واحدة',
    photos_two: 'صورتان',
    photos_few: '{{count}} صور',
    photos_many: '{{count}} صورة',
    photos_other: '{{count}} صورة',
    videos_zero: 'لا مقاطع',
    videos_one: 'مقطع واحد',
    videos_two: 'مقطعان',
    videos_few: '{{count}} مقاطع',
    videos_many: '{{count}} مقطعًا',
    videos_other: '{{count}} مقطع',
    itemLabels: {
      photo: 'الصورة {{number}}',
      video: 'المقطع {{number}}',
    },
    viewEvent: 'عرض الفعالية',
    play: 'تشغيل',
    empty: 'لا توجد ألبومات بعد',
    emptyMessage: 'ستظهر هنا صور فعالياتنا ومقاطعها.',
    emptyAlbum: 'هذا الألبوم فارغ',
    needsConnection: {
      photo: 'عرض الصورة كاملة يحتاج إلى اتصال.',
      video: 'تشغيل هذا المقطع يحتاج إلى اتصال.',
    },
  },
};
