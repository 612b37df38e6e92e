export const en = {
  albumEditor: {
    listTitle: 'Albums',
    album: 'Album',
    new: 'New album',
    noEvent: 'No event',
    addMedia: 'Add photos and videos',
    emptyMessage: 'Location and device data are removed from every file.',
    gridHint: 'Tap an item to move it, remove it or make it the cover.',
    statuses: {
      processing: 'Converting',
      failed: 'Failed',
    },
    statusMessages: {
      processing: 'Readers will see this video once it is converted.',
      failed:
        "This video couldn't be converted. Remove it and try another copy.",
    },
    makeCover: 'Make it the cover',
    moveFirst: 'Move to the start',
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    removeMessage: 'Its files are erased from the server.',
    deleteMessage: 'The album and all of its photos and videos are erased.',
  },
};

export const ar = {
  albumEditor: {
    listTitle: 'الألبومات',
    album: 'الألبوم',
    new: 'ألبوم جديد',
    noEvent: 'بلا فعالية',
    addMedia: 'إضافة صور ومقاطع',
    emptyMessage: 'تُزال بيانات الموقع والجهاز من كل ملف.',
    gridHint: 'بلمس أي عنصر يمكن نقله أو إزالته أو جعله الغلاف.',
    statuses: {
      processing: 'جارٍ التحويل',
      failed: 'تعذّر التحويل',
    },
    statusMessages: {
      processing: 'سيظهر هذا المقطع للقرّاء بعد اكتمال تحويله.',
      failed: 'تعذّر تحويل هذا المقطع. يرجى إزالته وتجربة نسخة أخرى.',
    },
    makeCover: 'جعله الغلاف',
    moveFirst: 'نقل إلى البداية',
    moveEarlier: 'تقديم',
    moveLater: 'تأخير',
    removeMessage: 'ستُمحى ملفاته من الخادم.',
    deleteMessage: 'سيُمحى الألبوم وكل صوره ومقاطعه.',
  },
};
