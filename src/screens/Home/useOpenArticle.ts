import type {Article} from '@halqa/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import {useServices} from '../../context/services';

export function useOpenArticle(article: Article) {
  const navigation = useNavigation();
  const {items} = useServices();
  return function openArticle() {
    // The second tap of a double tap arrives after the screen has lost focus.
    if (navigation.isFocused()) {
      items.setItem('article', article);
      navigation.dispatch(StackActions.push('Article', {id: article.id}));
    }
  };
}
