import { useState } from 'react';
import { SIGNERS, type Signer } from '../../../domain/field/entry';
import { signedFact } from '../../../domain/field/signing';
import type { Job } from '../../../domain/jobs/job';
import { mustSignAgain } from '../../../domain/paperwork/signedDocument';
import { readSnapshot, type Snapshot } from '../../../domain/paperwork/snapshot';
import type { Sources } from '../../../domain/paperwork/sources';
import { snapshotToSign, unsettledBeforeSigning } from '../../../domain/paperwork/toSign';
import { useToast } from '../../context/ToastProvider';
import { useTranslation } from '../../context/TranslationProvider';
import type { Picture } from '../../device/Device';
import { useRecordPicture } from '../../hooks/useRecordFacts';
import { usePaperworkSources } from '../../hooks/usePaperworkSources';
import { useUser } from '../../hooks/useSession';
import type { StepProps } from '../pickup/StepProps';
import { Columns } from '../primitives/Columns';
import { ScrollArea } from '../primitives/ScrollArea';
import { Notice } from '../ui/Notice';
import { RecordView } from '../ui/states/RecordView';
import { useUnsavedPaperwork } from './paperwork/useUnsavedPaperwork';
import { BeforeSigning } from './signing/BeforeSigning';
import { DocumentRecap } from './signing/DocumentRecap';
import { HandOver } from './signing/HandOver';
import { SignerCard } from './signing/SignerCard';
import { SignerLanguage } from './signing/SignerLanguage';

/** Fixed when the pad opens, so that what is signed is what was read. */
interface Turn {
  signer: Signer;
  name: string;
  shown: Job;
  text: string;
  snapshot: Snapshot;
}

export function SignaturesStep(step: StepProps) {
  const { job, phase } = step;
  const { t } = useTranslation();
  const user = useUser();
  const toast = useToast();
  const sources = usePaperworkSources(job);
  const keep = useRecordPicture(job.id, phase);
  const [turn, setTurn] = useState<Turn>();
  const unsettled = unsettledBeforeSigning(job, phase);
  const unsaved = useUnsavedPaperwork(step);
  const canSign = unsettled.length + unsaved.invalidFields.length === 0 && !unsaved.hasChangedHours;
  const likelyNames = { customer: job.pickup.idName || job.customerName, crew: user.name };

  function openPad(known: Sources, signer: Signer, name: string) {
    const text = snapshotToSign(known, phase);
    const snapshot = readSnapshot(text);
    if (snapshot) setTurn({ signer, name, shown: job, text, snapshot });
    else toast.show({ tone: 'danger', message: t('evidence.documents.unreadable') });
  }

  async function sign({ signer, name, shown, text }: Turn, picture: Picture) {
    const fact = (mediaId: string) =>
      signedFact(shown, phase, { signer, name, mediaId, snapshot: text });
    if (await keep(picture, fact, shown)) setTurn(undefined);
  }

  return (
    <>
      <RecordView record={sources}>
        {(known) => (
          <ScrollArea>
            {mustSignAgain(job, phase) && (
              <Notice
                tone="warning"
                title={t('evidence.signing.voided')}
                message={t('evidence.signing.voidedHelp')}
              />
            )}
            <BeforeSigning {...step} {...unsaved} unsettled={unsettled} />
            <Columns>
              {SIGNERS.map((signer) => (
                <SignerCard
                  key={signer}
                  {...{ job, phase, signer }}
                  likelyName={likelyNames[signer]}
                  disabled={!canSign}
                  onOpenPad={(name) => openPad(known, signer, name)}
                />
              ))}
            </Columns>
            <DocumentRecap job={job} phase={phase} />
          </ScrollArea>
        )}
      </RecordView>
      {/* Outside the scrolling view, which on a phone would take the pad's strokes. */}
      {turn && (
        <SignerLanguage signer={turn.signer}>
          <HandOver
            snapshot={turn.snapshot}
            name={turn.name}
            onSign={(picture) => sign(turn, picture)}
            onClose={() => setTurn(undefined)}
          />
        </SignerLanguage>
      )}
    </>
  );
}
