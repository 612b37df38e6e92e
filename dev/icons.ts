import {writeAndroidResources} from './icons/android';
import {writeIosAssets} from './icons/ios';

await writeAndroidResources('android/app/src/main/res');
await writeIosAssets('ios/Halqa/Images.xcassets');
console.log('Wrote the icons, splash marks and colours to android/ and ios/.');
