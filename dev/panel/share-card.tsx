import Share from 'lucide-react-native/icons/share';
import { useDevice } from '../browser/device-context';
import { pickFile } from '../browser/documents';
import { shareWithApp } from '../browser/opened-files';
import { Card, PanelButton } from './controls';

export function ShareCard() {
  const { options } = useDevice();
  async function share() {
    const file = await pickFile();
    if (!file) return;
    shareWithApp(file);
    options.setState({ isAppOpen: true });
  }
  return (
    <Card title="App Privacy Report or backup" icon={Share} tone="blue">
      <div className="buttons">
        <PanelButton onClick={share}>Share a file with the app…</PanelButton>
      </div>
    </Card>
  );
}
