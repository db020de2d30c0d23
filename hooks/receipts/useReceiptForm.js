import { getLocalDate, normalizeEmail, RECEIPT_RADIUS_METERS } from '@respruce/rules';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { submitPendingReceipt } from '../../services/pendingReceipts';
import { useDonorStore } from '../../stores/donorStore';
import { useProximityCheck } from '../usePosition';
import { useSessionUser } from '../useSession';

function getDefaultValues(refusedReceipt, user) {
  if (refusedReceipt) {
    const { donorName, email, items } = refusedReceipt.request;
    return { donorName, email, items: items.map((item) => ({ ...item, qty: String(item.qty) })) };
  }
  const { donorName, email } = useDonorStore.getState();
  return {
    donorName: donorName || user?.displayName || '',
    email: email || user?.email || '',
    items: [],
  };
}

function toRequestFields({ donorName, email, items }) {
  return {
    donorName: donorName.trim(),
    email: normalizeEmail(email),
    items: items.map((item) => ({ ...item, qty: Number(item.qty) })),
  };
}

/**
 * Owns the form for a new receipt at `location`, or for correcting `refusedReceipt`, which keeps
 * its original position and time.
 */
export function useReceiptForm({ location, refusedReceipt }) {
  const user = useSessionUser();
  const checkProximity = useProximityCheck();
  const [receiptId] = useState(() => refusedReceipt?.request.id ?? randomUUID());
  const [proximity, setProximity] = useState({});
  const [isSaved, setIsSaved] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm({
    mode: 'onTouched',
    defaultValues: getDefaultValues(refusedReceipt, user),
  });
  const itemArray = useFieldArray({
    control,
    name: 'items',
    rules: { required: 'Add at least one item.' },
  });

  /** Returns where and when the donation is made, or null if the donor is not at the site. */
  async function recordVisit() {
    const result = await checkProximity(location, RECEIPT_RADIUS_METERS);
    setProximity(result);
    if (result.outcome !== 'within') return null;
    const { lat, lng } = result.position;
    const donatedAt = new Date().toISOString();
    return {
      userId: user?.id ?? null,
      siteName: location.name,
      donationDate: getLocalDate(donatedAt, location.timezone),
      request: { id: receiptId, locationId: location.id, lat, lng, donatedAt },
    };
  }

  async function saveReceipt(values) {
    const visit = refusedReceipt ?? (await recordVisit());
    if (!visit) return;
    const request = { ...visit.request, ...toRequestFields(values) };
    try {
      await useDonorStore.setState({ donorName: request.donorName, email: request.email });
      await submitPendingReceipt({ ...visit, request });
      setIsSaved(true);
    } catch {
      setError('root', {
        message: "We couldn't save this on your phone. Free up some space and try again.",
      });
    }
  }

  return {
    control,
    itemArray,
    proximity,
    savedReceiptId: isSaved ? receiptId : null,
    itemsError: formState.errors.items?.root?.message,
    saveError: formState.errors.root?.message,
    hasChanges: formState.isDirty && !isSaved,
    isSubmitting: formState.isSubmitting,
    submitForm: handleSubmit(saveReceipt),
  };
}
