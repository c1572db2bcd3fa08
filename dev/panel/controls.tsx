import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactNode } from 'react';
import { IconTile } from '../../src/ui/kit/avatar';
import type { Tone } from '../../src/ui/theme';
import { browserUi } from '../browser/ui-ports';

export function Card({
  title,
  icon,
  tone,
  children,
}: {
  title: string;
  icon: LucideIcon;
  tone: Tone;
  children: ReactNode;
}) {
  return (
    <section className="card" aria-label={title}>
      <header>
        <IconTile icon={icon} tone={tone} size={22} />
        <h3>{title}</h3>
      </header>
      {children}
    </section>
  );
}

interface SettingProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SwitchSetting({ label, value, onChange }: SettingProps<boolean>) {
  return (
    <div className="setting">
      {label}
      <browserUi.Switch accessibilityLabel={label} value={value} onValueChange={onChange} />
    </div>
  );
}

/** `options` gives each value its name. */
export function ChoiceSetting<Value extends string>({
  label,
  value,
  onChange,
  options,
}: SettingProps<Value> & { options: Record<Value, string> }) {
  return (
    <div className="setting">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value as Value)}
      >
        {Object.entries<string>(options).map(([option, name]) => (
          <option key={option} value={option}>
            {name}
          </option>
        ))}
      </select>
    </div>
  );
}

export function InputSetting({ label, ...input }: { label: string } & ComponentProps<'input'>) {
  return (
    <label className="setting">
      {label}
      <input autoComplete="off" spellCheck={false} {...input} />
    </label>
  );
}

export function PanelButton(button: ComponentProps<'button'>) {
  return <button type="button" className="button" {...button} />;
}
