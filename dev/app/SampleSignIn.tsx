import { Avatar } from '../../src/components/ui/Avatar';
import { ListRow } from '../../src/components/ui/ListRow';
import { RowGroup } from '../../src/components/ui/RowGroup';
import { SectionCard } from '../../src/components/ui/SectionCard';
import { useToast } from '../../src/context/ToastProvider';
import { useSession } from '../../src/hooks/useSession';
import { failureOf } from '../../src/sync/failure';
import { emailOf, SAMPLE_PASSWORD, STAFF } from '../sample/staff';

const ROLES = {
  admin: 'Admin',
  sales: 'Sales',
  service: 'Customer service',
  dispatch: 'Dispatch',
  crew: 'Crew lead',
};

const ONE_OF_EACH = STAFF.filter(
  (person) => STAFF.find(({ role }) => role === person.role) === person,
);

export function SampleSignIn() {
  const { signIn } = useSession();
  const toast = useToast();
  const signInAs = (name: string) =>
    signIn({ email: emailOf(name), password: SAMPLE_PASSWORD }).catch((error: unknown) =>
      toast.show({ tone: 'danger', message: failureOf(error).message }),
    );

  return (
    <SectionCard icon="flask-outline" tone="info" title="Try the sample company">
      <RowGroup>
        {ONE_OF_EACH.map(({ name, role }) => (
          <ListRow
            key={role}
            aria-label={`Continue as ${ROLES[role]}`}
            leading={<Avatar name={name} />}
            title={ROLES[role]}
            caption={name}
            onPress={() => void signInAs(name)}
          />
        ))}
      </RowGroup>
    </SectionCard>
  );
}
