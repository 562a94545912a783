import accounts from '../accounts.json';

const ROLE_LABELS: Record<string, string> = {
  technician: 'Technician',
  manager: 'Manager',
  propertyManager: 'Property manager',
  admin: 'Admin',
};

const COMPANY_NAMES = [...new Set(accounts.map(account => account.company))];

interface AccountListProps {
  selectedEmail: string;
  onSelect(email: string): void;
}

export function AccountList({ selectedEmail, onSelect }: AccountListProps) {
  return COMPANY_NAMES.map(companyName => (
    <section key={companyName} aria-label={companyName}>
      <h2>{companyName}</h2>
      <div className="accounts">
        {accounts
          .filter(account => account.company === companyName)
          .map(({ email, role }) => (
            <button
              key={email}
              className="account"
              aria-pressed={email === selectedEmail}
              onClick={() => onSelect(email)}
            >
              <strong>{ROLE_LABELS[role]}</strong>
              <small>{email}</small>
            </button>
          ))}
      </div>
    </section>
  ));
}
