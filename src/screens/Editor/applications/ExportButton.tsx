import {
  exportMimeTypes,
  type EditorEvent,
  type ExportFormat,
} from '@halqa/contract';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components/basics';
import {
  DownloadIcon,
  FileSpreadsheetIcon,
  FileTextIcon,
} from '../../../components/icons';
import {useOverlays} from '../../../context/overlays';
import {useAppLanguage, useServices} from '../../../context/services';
import {useAction} from '../../../hooks/useAction';

type Props = {event: EditorEvent};

export function ExportButton({event}: Props) {
  const {t} = useTranslation();
  const {api, platform} = useServices();
  const {chooseOption, showToast} = useOverlays();
  const locale = useAppLanguage();

  const exportList = useAction(async () => {
    const format = await chooseOption<ExportFormat>({
      title: t('applications.export'),
      message: t('applications.exportMessage'),
      options: [
        {
          value: 'xlsx',
          icon: FileSpreadsheetIcon,
          label: t('applications.workbook'),
        },
        {value: 'csv', icon: FileTextIcon, label: t('applications.csv')},
      ],
    });
    if (format) {
      showToast(t('applications.exporting'));
      const startTime = event.startsAt.replace('T', '-').replace(':', '');
      await platform.sharing.shareFile({
        fileName: `applications-${startTime}.${format}`,
        mimeType: exportMimeTypes[format],
        content: await api.downloadFile('exportApplications', {
          params: {id: event.id},
          query: {format, locale},
        }),
      });
    }
  });

  return (
    <IconButton
      icon={DownloadIcon}
      label={t('applications.export')}
      isDisabled={exportList.isRunning}
      onPress={exportList.run}
    />
  );
}
