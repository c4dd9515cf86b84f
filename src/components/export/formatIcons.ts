import type { ExportFormat } from '@platemark/core/api/exports';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';

import type { IconComponent } from '@/ui/Icon';

export const FORMAT_ICONS: Record<ExportFormat, IconComponent> = {
  pdf: FileText,
  xlsx: FileSpreadsheet,
};
