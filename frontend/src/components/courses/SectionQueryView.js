import QueryView from '../ui/QueryView';
import SectionPlaceholder from './SectionPlaceholder';

/** QueryView for one section of a screen, whose other sections stay usable when it fails. */
export default function SectionQueryView({ placeholderStyle, onRetry, ...queryViewProps }) {
  return (
    <QueryView
      {...queryViewProps}
      Placeholder={SectionPlaceholder}
      placeholderProps={{ style: placeholderStyle, onAction: onRetry }}
    />
  );
}
