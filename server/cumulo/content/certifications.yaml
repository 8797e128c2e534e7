- id: clf-c02
  code: CLF-C02
  name: Cloud Practitioner
  question_id_prefix: clf
  pass_mark_pct: 70
  time_limit_min: 90
  full_length: 65
  domains:
    - id: clf-1
      name: Cloud Concepts
      weight_pct: 24
      target_question_count: 128
      task_ids: ['1.1', '1.2', '1.3', '1.4']
    - id: clf-2
      name: Security and Compliance
      weight_pct: 30
      target_question_count: 152
      task_ids: ['2.1', '2.2', '2.3', '2.4']
    - id: clf-3
      name: Cloud Technology and Services
      weight_pct: 34
      target_question_count: 176
      task_ids: ['3.1', '3.2', '3.3', '3.4', '3.5', '3.6', '3.7', '3.8']
    - id: clf-4
      name: Billing, Pricing, and Support
      weight_pct: 12
      target_question_count: 64
      task_ids: ['4.1', '4.2', '4.3']

- id: saa-c03
  code: SAA-C03
  name: Solutions Architect Associate
  question_id_prefix: saa
  pass_mark_pct: 72
  time_limit_min: 130
  full_length: 65
  domains:
    - id: saa-1
      name: Design Secure Architectures
      weight_pct: 30
      target_question_count: 152
      task_ids: ['1.1', '1.2', '1.3']
    - id: saa-2
      name: Design Resilient Architectures
      weight_pct: 26
      target_question_count: 136
      task_ids: ['2.1', '2.2']
    - id: saa-3
      name: Design High-Performing Architectures
      weight_pct: 24
      target_question_count: 128
      task_ids: ['3.1', '3.2', '3.3', '3.4', '3.5']
    - id: saa-4
      name: Design Cost-Optimized Architectures
      weight_pct: 20
      target_question_count: 104
      task_ids: ['4.1', '4.2', '4.3', '4.4']
