// Import this first: libraries and adapters read the direction as they load.
import {I18nManager} from 'react-native';
import {getLocales} from 'react-native-localize';

I18nManager.isRTL = true;
I18nManager.getConstants().isRTL = true;
getLocales.mockReturnValue([{languageCode: 'ar', isRTL: true}]);
