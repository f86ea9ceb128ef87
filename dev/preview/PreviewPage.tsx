import { Panel } from './Panel';
import { PhoneFrame } from './PhoneFrame';
import { PHONE_NAMES, type Preview } from './preview';

export function PreviewPage({ preview }: { preview: Preview }) {
  return (
    <main className="preview">
      {PHONE_NAMES.map((name) => (
        <PhoneFrame key={name} name={name} phone={preview[name]} />
      ))}
      <Panel preview={preview} />
    </main>
  );
}
