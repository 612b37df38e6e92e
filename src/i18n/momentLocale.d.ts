declare module 'moment/locale/ar';
