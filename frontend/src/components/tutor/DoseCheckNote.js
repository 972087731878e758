import AppText from '../ui/AppText';
import Notice from '../ui/Notice';

/** Shows `note` with its substring `valueList` in bold. */
export default function DoseCheckNote({ note, valueList }) {
  const [textBefore, textAfter] = note.split(valueList);

  return (
    <Notice tone="warning" icon="warning-outline">
      {textBefore}
      <AppText variant="secondary" weight="bold" color="warning">
        {valueList}
      </AppText>
      {textAfter}
    </Notice>
  );
}
