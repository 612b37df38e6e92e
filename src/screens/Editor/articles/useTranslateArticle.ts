import {useNavigation} from '@react-navigation/native';
import {useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';
import {getTranslationParams} from '../forms/translationParams';
import {articleKind} from './articleKind';

/** Opens the editor on the translation of a saved article. */
export function useTranslateArticle() {
  const navigation = useNavigation();
  const {api} = useServices();
  return useAction(async (id: string) => {
    const values = await articleKind.loadValues(api, id);
    navigation.navigate('ArticleEditor', getTranslationParams(id, values));
  }).run;
}
