import {screen} from '@testing-library/react-native/pure';
import {StyleSheet} from 'react-native';
import {resetStorage, resetToScreen, startApp, stopApp} from './app';
import {ids} from './content';

function getTextContent(node) {
  return typeof node === 'string'
    ? node
    : node.children.map(getTextContent).join('');
}

/** Opens the Arabic article, whose only paragraph starts with the word "Zoom". */
export async function renderMixedParagraph() {
  await resetStorage();
  await startApp({contentLanguage: 'ar'});
  await resetToScreen('Article', {id: ids.article});
  const [paragraph] = screen.root.findAll(
    node => node.type === 'Text' && getTextContent(node).includes('Zoom'),
  );
  const text = getTextContent(paragraph);
  const {textAlign} = StyleSheet.flatten(paragraph.props.style);
  await stopApp();
  return {text, textAlign};
}
