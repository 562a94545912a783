import { useRef, useState, useSyncExternalStore } from 'react';
import accounts from '../accounts.json';
import {
  changeSetting,
  isSettingOn,
  subscribeToSettings,
  type PhoneSetting,
} from '../phoneSettings';
import { AccountList } from './AccountList';
import { signInThroughForm } from './signInThroughForm';

const SELECTED_EMAIL_KEY = 'selectedEmail';

const TEST_NOTIFICATION = {
  title: 'Test notification',
  body: 'Tap to open your notifications.',
  link: 'plantroom://notices',
};

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="setting">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

function SettingSwitch({
  label,
  setting,
}: {
  label: string;
  setting: PhoneSetting;
}) {
  const isOn = useSyncExternalStore(subscribeToSettings, () =>
    isSettingOn(setting),
  );
  return (
    <Switch
      label={label}
      isOn={isOn}
      onChange={value => changeSetting(setting, value)}
    />
  );
}

/** The app in a phone-sized iframe, beside the dev controls. */
export function Shell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [email, setEmail] = useState(
    sessionStorage.getItem(SELECTED_EMAIL_KEY) ?? '',
  );
  const [isDark, setIsDark] = useState(
    matchMedia('(prefers-color-scheme: dark)').matches,
  );
  // An iframe's `prefers-color-scheme` follows the element's `color-scheme`.
  const themeStyle = { colorScheme: isDark ? 'dark' : 'light' };

  function selectAccount(selectedEmail: string): void {
    sessionStorage.setItem(SELECTED_EMAIL_KEY, selectedEmail);
    setEmail(selectedEmail);
  }

  function signInSelectedAccount(): void {
    const account = accounts.find(candidate => candidate.email === email);
    const appDocument = frameRef.current?.contentDocument;
    if (account && appDocument) {
      signInThroughForm(appDocument, account);
    }
  }

  function sendTestNotification(): void {
    frameRef.current?.contentWindow?.previewControls.deliverPush(
      TEST_NOTIFICATION,
    );
  }

  return (
    <main className="shell" style={themeStyle}>
      <iframe
        key={email}
        ref={frameRef}
        name={email}
        className="phone"
        title="Plantroom app"
        src={window.location.href}
        onLoad={signInSelectedAccount}
      />
      <div className="controls">
        <header>
          <h1>Plantroom preview</h1>
          <p>
            Choose an account to sign in. Each has its own simulated phone, so
            unsent work stays when you switch. The password is{' '}
            <code>{accounts[0]?.password}</code>.
          </p>
        </header>
        <AccountList selectedEmail={email} onSelect={selectAccount} />
        <section>
          <h2>Phone</h2>
          <div className="settings">
            <SettingSwitch label="Airplane mode" setting="airplaneMode" />
            <Switch
              label="Dark appearance"
              isOn={isDark}
              onChange={setIsDark}
            />
            <SettingSwitch label="Deny camera" setting="cameraDenied" />
            <SettingSwitch label="Deny photo library" setting="galleryDenied" />
            <SettingSwitch
              label="Deny notifications"
              setting="notificationsDenied"
            />
            <div className="setting">
              Push notification
              <button onClick={sendTestNotification}>Send test</button>
            </div>
          </div>
        </section>
      </div>
    </main>
  );
}
