import { ChipGroup } from '../ui';

export default function RolePicker({ roles, value, onChange }) {
  const options = roles.map((role) => ({ value: role, label: role }));
  return <ChipGroup label="Role" options={options} value={value} onChange={onChange} />;
}
