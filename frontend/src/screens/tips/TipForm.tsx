import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { OtherWaysToReport } from './OtherWaysToReport';
import { TipFormHeading } from './TipFormHeading';
import { TipLocationField } from './TipLocationField';
import { TipPhotoField } from './TipPhotoField';
import type { PhotoSource } from '../../adapters/photoPicker';
import {
  ActionButton,
  ChoiceChips,
  FieldError,
  NoticeBanner,
  ScreenLayout,
  SurfaceCard,
  TextField,
  ToggleRow,
} from '../../components/common';
import { CATEGORY_TEXTS } from '../../components/tips/tipTexts';
import { MAX_TIP_LENGTH } from '../../config/tips';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUserServices } from '../../hooks/useServices';
import { type TipFormErrors, useTipForm } from '../../hooks/useTipForm';
import { TIP_CATEGORIES } from '../../validation/tipSchema';
import { AppHeader } from '../shared/AppHeader';

const CATEGORY_OPTIONS = TIP_CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_TEXTS[value].label,
}));

export function TipForm({ refusedTipId }: { refusedTipId: string | undefined }): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const scrollRef = useRef<ScrollView>(null);
  const { drafts } = useUserServices().tips;
  const { draftKey, draft, fix, errors, submissionStatus, changeField, submitForm } =
    useTipForm(refusedTipId);
  const photoImport = useMutation({
    mutationFn: (source: PhotoSource) => drafts.addPhotos(draftKey, source),
  });
  const isSubmitting = submissionStatus === 'pending' || submissionStatus === 'success';

  useEffect(() => {
    // Without focus, navigating would close a panic screen that was opened during the submission.
    if (submissionStatus === 'success' && isFocused) navigation.popTo('Tips');
    if (submissionStatus === 'error') scrollRef.current?.scrollTo({ y: 0 });
  }, [submissionStatus, isFocused, navigation]);

  function scrollToError({ category, text }: TipFormErrors): void {
    if (category || text) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={
        <AppHeader
          title={refusedTipId ? 'Edit your tip' : 'Report a tip'}
          subtitle="Not for emergencies"
        />
      }
      footer={
        <ActionButton
          icon="send"
          label="Submit tip"
          loading={isSubmitting}
          disabled={photoImport.isPending}
          onPress={() => submitForm(scrollToError)}
        />
      }
    >
      {submissionStatus === 'error' && (
        <NoticeBanner
          tone="danger"
          title="Your tip wasn’t sent."
          message="This phone couldn’t save it. Free up some space, then submit it again."
        />
      )}
      <TipFormHeading hasListLink={!refusedTipId} />
      <ChoiceChips
        label="What is it about?"
        options={CATEGORY_OPTIONS}
        value={draft.category}
        disabled={isSubmitting}
        onChange={(category) => changeField('category', category)}
      />
      <FieldError message={errors.category?.message} />
      <TextField
        label="Description"
        hideLabel
        multiline
        placeholder="What did you notice? Say where and when."
        characterLimit={MAX_TIP_LENGTH}
        value={draft.text}
        error={errors.text?.message}
        readOnly={isSubmitting}
        onChangeText={(text) => changeField('text', text)}
      />
      <TipPhotoField
        photoPaths={draft.photoPaths}
        isAdding={photoImport.isPending}
        failure={photoImport.data ?? null}
        onAdd={photoImport.mutate}
        onRemove={(path) => void drafts.removePhoto(draftKey, path)}
      />
      <SurfaceCard>
        <TipLocationField
          draft={draft}
          fix={fix}
          error={errors.attachLocation?.message}
          disabled={isSubmitting}
          onChange={(attachLocation) => changeField('attachLocation', attachLocation)}
        />
        <ToggleRow
          icon="visibility-off"
          title="Send anonymously"
          detail={draft.anonymous ? 'Your name isn’t stored' : 'Security will see your name'}
          value={draft.anonymous}
          disabled={isSubmitting}
          onValueChange={(anonymous) => changeField('anonymous', anonymous)}
        />
        {draft.anonymous && (draft.attachLocation || draft.photoPaths.length > 0) && (
          <NoticeBanner tone="neutral" message="A photo or location can still show who you are." />
        )}
      </SurfaceCard>
      <OtherWaysToReport />
    </ScreenLayout>
  );
}
