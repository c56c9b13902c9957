import { defineMessages } from '@/locales/defineMessages';

/** The part of the `shifts` section that belongs to the actions on a shift. */
export const shiftActions = defineMessages({
  en: {
    cancel: {
      action: 'Cancel shift',
      confirm: 'Yes, cancel it',
      done: 'Shift cancelled',
      free: "Cancel by {{deadline}} and it won't go on your record. The clinic will see your reason.",
      late: 'The shift starts in less than 24 hours, so this will go on your record, which clinics see when you apply.',
      asClinic:
        "This is recorded as the clinic's cancellation, and the worker will see your reason. Unless you have closed the posting, it takes applications again.",
    },
    report: {
      title: 'Report your hours',
      edit: 'Change your report',
      hint: 'Tell the clinic the hours you worked. Your pay is set when they confirm.',
      waiting: 'Waiting for the clinic to confirm. You can change your report until then.',
      submit: 'Send to clinic',
      done: 'Hours sent to the clinic',
    },
    confirm: {
      title: 'Confirm completion',
      asReported: 'Confirm as reported',
      otherHours: 'Enter different hours',
      hint: "This sets the pay. A later change needs the worker's acceptance.",
      submit: 'Confirm these hours',
      done: 'Confirmed. The pay is {{amount}}.',
    },
    noShow: {
      action: 'Record a no-show',
      title: 'Record a no-show?',
      message:
        "{{name}} won't be paid for this shift, and it goes on their record. They will be told and can object.",
      confirm: 'Record',
    },
    objection: {
      title: 'Objection',
      action: 'Object to this record',
      hint: 'Your note goes to the clinic and to Inlay support. Say when you started and finished.',
      noteLabel: 'What happened?',
      send: 'Send objection',
      noShow: "The clinic recorded that you didn't come. If that's wrong, you can object.",
      shortfall: {
        reportedHours:
          'The clinic confirmed {{duration}} less than you reported, a difference of {{amount}}.',
        postedHours:
          'The clinic confirmed {{duration}} less than was posted, a difference of {{amount}}.',
      },
      open: {
        worker: 'The clinic and Inlay support have your note.',
        clinic:
          'If the worker is right, edit the record. Otherwise Inlay support will look into it.',
      },
      resolved: 'This objection has been settled.',
    },
    change: {
      title: 'Change request',
      edit: 'Edit record',
      editHint:
        'This goes to the worker as a change request. The record changes only if they accept.',
      send: 'Send change request',
      sendAgain: 'Send a new request',
      sent: 'Change request sent',
      keep: 'Keep the current record',
      received: 'Change request',
      review: 'Review the request',
      nonePending: 'No request is waiting for your answer',
      pending: {
        worker: "The clinic asks to change this shift's record. Nothing changes unless you accept.",
        clinic: "Waiting for the worker's answer.",
      },
      returned: {
        worker:
          'You asked for a correction. The record stays as it is until you accept a new request.',
        clinic: 'The worker asked for a correction, so the record has not changed.',
      },
      before: 'Before',
      after: 'After',
      comparison: '{{label}}: before, {{before}}; after, {{after}}',
      fields: {
        status: 'Status',
        hours: 'Hours',
        break: 'Break',
        reason: 'Reason',
        record: 'Mark on work record',
        pay: 'Pay',
      },
      payRises: 'Pay goes up by {{amount}}.',
      payFalls: 'Pay goes down by {{amount}}.',
      paidStays: "The {{amount}} already paid isn't taken back.",
      accept: 'Accept',
      accepted: 'The record has been updated',
      requestCorrection: 'Request correction',
      correctionHint:
        'The record stays as it is. The clinic reads your note and can send a new request.',
      noteLabel: 'What should be corrected?',
      sendNote: 'Send note',
      correctionSent: 'Note sent to the clinic',
    },
  },
  ja: {
    cancel: {
      action: '勤務をキャンセル',
      confirm: 'キャンセルを確定する',
      done: '勤務をキャンセルしました',
      free: '{{deadline}}までのキャンセルは、実績に記録されません。理由は医院に表示されます。',
      late: '開始まで24時間を切っているため、直前キャンセルとして実績に記録され、応募先の医院に表示されます。',
      asClinic:
        '医院都合のキャンセルとして記録され、理由は相手に表示されます。募集を締め切っていなければ、応募の受付が再開されます。',
    },
    report: {
      title: '勤務時間を報告',
      edit: '報告を修正する',
      hint: '実際に働いた時間を医院に伝えます。報酬は医院の確認後に確定します。',
      waiting: '医院の確認を待っています。確定するまでは報告を修正できます。',
      submit: '医院に送る',
      done: '勤務時間を報告しました',
    },
    confirm: {
      title: '勤務完了を確認',
      asReported: '報告どおりに確定する',
      otherHours: '別の時間を入力する',
      hint: 'この内容で報酬が確定します。確定後の変更には、スタッフの承認が必要です。',
      submit: 'この時間で確定する',
      done: '報酬{{amount}}で確定しました',
    },
    noShow: {
      action: '無断欠勤として記録',
      title: '無断欠勤として記録しますか？',
      message:
        '{{name}}さんの報酬は発生せず、実績に記録されます。本人に通知され、異議を申し立てることができます。',
      confirm: '記録する',
    },
    objection: {
      title: '異議の申し立て',
      action: '記録に異議を申し立てる',
      hint: '内容は医院と運営に届きます。実際の開始・終了時刻を書いてください。',
      noteLabel: '実際の状況',
      send: '異議を送る',
      noShow: '医院が無断欠勤として記録しました。事実と異なる場合は、異議を申し立てられます。',
      shortfall: {
        reportedHours: '報告より{{duration}}短い時間で確定されました。差額は{{amount}}です。',
        postedHours: '募集時より{{duration}}短い時間で確定されました。差額は{{amount}}です。',
      },
      open: {
        worker: '医院と運営に届いています。',
        clinic: '申し出のとおりであれば、記録を変更してください。異なる場合は、運営が確認します。',
      },
      resolved: 'この申し立ては解決済みです。',
    },
    change: {
      title: '記録の変更依頼',
      edit: '記録を変更',
      editHint: '変更依頼としてスタッフに届きます。承認されるまで記録は変わりません。',
      send: '変更依頼を送る',
      sendAgain: '変更依頼を送り直す',
      sent: '変更依頼を送りました',
      keep: '現在の記録のままにする',
      received: '変更依頼があります',
      review: '依頼の内容を確認する',
      nonePending: '回答が必要な変更依頼はありません',
      pending: {
        worker: '医院から勤務記録の変更依頼が届いています。承認するまで記録は変わりません。',
        clinic: 'スタッフの回答を待っています。',
      },
      returned: {
        worker: '修正を依頼しました。新しい依頼を承認するまで、記録は変わりません。',
        clinic: 'スタッフから修正の依頼がありました。記録は変更されていません。',
      },
      before: '変更前',
      after: '変更後',
      comparison: '{{label}}、変更前は{{before}}、変更後は{{after}}',
      fields: {
        status: '区分',
        hours: '勤務時間',
        break: '休憩',
        reason: '理由',
        record: '実績への記録',
        pay: '報酬',
      },
      payRises: '報酬が{{amount}}増えます。',
      payFalls: '報酬が{{amount}}減ります。',
      paidStays: '振込済みの{{amount}}の返金は発生しません。',
      accept: '承認する',
      accepted: '記録を更新しました',
      requestCorrection: '修正を依頼する',
      correctionHint: '記録は変わりません。医院はコメントを読んで、変更依頼を送り直せます。',
      noteLabel: '修正してほしい内容',
      sendNote: '医院に送る',
      correctionSent: '修正を依頼しました',
    },
  },
});
